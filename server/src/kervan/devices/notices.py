from kervan.common.text import LocalizedText
from kervan.notifications.models import NotificationTarget
from kervan.notifications.sending import Notice

ACTIVATED = Notice(
    title=LocalizedText(tr="Telefon etkinleştirildi", en="A phone was activated"),
    body=LocalizedText(
        tr="Giriş ve işlemleriniz artık etkinleştirilen telefondan onaylanacak. "
        "Bu işlemi siz yapmadıysanız hemen bize ulaşın.",
        en="Your sign-ins and payments are now confirmed on the activated phone. "
        "If this was not you, contact us at once.",
    ),
    target=NotificationTarget.HELP,
    target_id="security",
)
REMOVED = Notice(
    title=LocalizedText(tr="Etkin telefon kaldırıldı", en="Your active phone was removed"),
    body=LocalizedText(
        tr="Giriş ve işlemleriniz artık SMS koduyla onaylanacak. "
        "Bu işlemi siz yapmadıysanız hemen bize ulaşın.",
        en="Your sign-ins and payments are now confirmed with an SMS code. "
        "If this was not you, contact us at once.",
    ),
    target=NotificationTarget.HELP,
    target_id="security",
)
OTHER_DEVICE_SIGN_IN = Notice(
    title=LocalizedText(tr="Başka bir telefondan giriş yapıldı", en="Sign-in from another phone"),
    body=LocalizedText(
        tr="Hesabınıza etkin telefonunuz dışından SMS koduyla giriş yapıldı. "
        "Bu siz değilseniz şifrenizi değiştirin ve hemen bize ulaşın.",
        en="Someone signed in with an SMS code and without your active phone. "
        "If this was not you, change your password and contact us at once.",
    ),
    target=NotificationTarget.HELP,
    target_id="security",
)
