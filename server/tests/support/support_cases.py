def open_support_case(client, topic="fraud", message="Bu ödemeyi ben yapmadım.", **fields):
    return client.post("/support-cases", {"topic": topic, "message": message, **fields})


def reply_as_staff(staff, case_id, intent="answer", message="İnceledik.", message_count=1):
    return staff.post(
        f"/staff/support-cases/{case_id}/reply",
        intent=intent,
        message=message,
        message_count=message_count,
    )
