from prometheus_client.parser import text_string_to_metric_families


def read_metrics(bank):
    families = text_string_to_metric_families(bank.internal_client.get("/metrics").text)
    return {family.name: family.samples[0].value for family in families}
