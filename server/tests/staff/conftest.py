import pytest

from tests.support.staff import sign_in_staff


@pytest.fixture
def staff(bank):
    return sign_in_staff(bank)


@pytest.fixture
def individual(bank):
    return bank.create_individual(name="Işıl Çağrı Öztürk")
