from tests.support.corporate import change_user
from tests.support.devices import activate_phone
from tests.support.identity import post_login


def test_sponsors_phone_cannot_sign_in_after_the_user_gets_their_own_number(bank, company):
    client = company.add_and_sign_in(canInitiate=True, perTxLimit="5000.00")
    phone = activate_phone(client)
    second_admin = company.promote_to_admin(company.maker)
    change_user(second_admin, client.user.id, phone="5551234567").raise_for_status()

    company_number = company.company.customer.customer_number
    challenge = post_login(
        bank, client.user.national_id, deviceId=phone.id, companyNo=company_number
    )

    assert challenge.json()["signingText"] is None
