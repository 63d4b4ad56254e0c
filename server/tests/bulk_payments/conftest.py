import pytest

from tests.support.corporate import sign_in_company


@pytest.fixture
def clients(bank):
    return sign_in_company(bank, balance="100000.00", maker_limit="10000.00")
