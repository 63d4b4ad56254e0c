from dev.simulator.panel import SIMULATOR_PATH, get_internal_client


def submit_simulator_form(bank, path, **fields):
    """Post a panel's form, with callbacks going to the internal app, and return the next page."""
    bank.client.app.dependency_overrides[get_internal_client] = lambda: bank.internal_client
    return bank.client.post(f"{SIMULATOR_PATH}/{path}", data=fields)
