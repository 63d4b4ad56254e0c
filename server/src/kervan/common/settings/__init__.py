"""Every server setting. Each is read from the environment variable of the same name."""

from kervan.common.settings.accounts import AccountSettings
from kervan.common.settings.bills import BillSettings
from kervan.common.settings.cards import CardSettings
from kervan.common.settings.companies import CompanySettings
from kervan.common.settings.financing import FinancingSettings
from kervan.common.settings.markets import MarketSettings
from kervan.common.settings.onboarding import OnboardingSettings
from kervan.common.settings.runtime import RuntimeSettings
from kervan.common.settings.sign_in import SignInSettings
from kervan.common.settings.support import SupportSettings
from kervan.common.settings.transfers import TransferSettings
from kervan.common.settings.zakat import ZakatSettings


class Settings(
    RuntimeSettings,
    SignInSettings,
    AccountSettings,
    TransferSettings,
    BillSettings,
    CompanySettings,
    CardSettings,
    MarketSettings,
    FinancingSettings,
    OnboardingSettings,
    SupportSettings,
    ZakatSettings,
):
    pass
