from uuid import uuid4


def send_branch_cash(bank, account, kind, amount, **fields):
    payload = {
        "reference": str(uuid4()),
        "kind": kind,
        "iban": account.iban,
        "amount": amount,
        "currency": account.currency,
        "branchName": "Kadıköy Şubesi",
    }
    return bank.send_callback("/core/branch-cash", payload | fields)
