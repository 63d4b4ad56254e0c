import pytest

from tests.support.corporate import sign_in_company


@pytest.fixture
def company(bank):
    return sign_in_company(bank)
