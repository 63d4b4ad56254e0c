{% macro account_name(account) -%}
{% if account.type == "credit_card" %}
{{- t("Kredi kartı hesabı", "Credit card account") -}}
{% elif account.type == "participation" %}
{{- t("Katılma hesabı", "Participation account") -}}
{% else %}
{{- {
  "TRY": t("TL hesabı", "TRY account"),
  "USD": t("Dolar hesabı", "US dollar account"),
  "EUR": t("Avro hesabı", "Euro account"),
  "XAU": t("Altın hesabı", "Gold account"),
  "XAG": t("Gümüş hesabı", "Silver account"),
}[account.currency] -}}
{% endif %}
{%- endmacro %}

{% set role_names = {
  "admin": t("Yönetici", "Admin"),
  "maker": t("Hazırlayan", "Maker"),
  "approver": t("Onaylayan", "Approver"),
  "viewer": t("İzleyici", "Viewer"),
} %}

{% macro posting_kind(kind) -%}
{{ {
  "havale": "Havale",
  "eft": "EFT",
  "fast": "FAST",
  "fee": t("Ücret", "Fee"),
  "tax": t("Vergi", "Tax"),
  "reversal": t("İade", "Reversal"),
  "cash_deposit": t("Para yatırma", "Cash deposit"),
  "cash_withdrawal": t("Para çekme", "Cash withdrawal"),
  "card_purchase": t("Kart harcaması", "Card purchase"),
  "card_refund": t("Kart iadesi", "Card refund"),
  "card_payment": t("Kart borcu ödemesi", "Credit card payment"),
  "qr_payment": t("Karekodla ödeme", "QR payment"),
  "fx_trade": t("Alım satım", "Trade"),
  "bill_payment": t("Kurum ödemesi", "Bill payment"),
  "donation": t("Bağış", "Donation"),
  "gold_order": t("Fiziki altın", "Physical gold"),
  "participation_deposit": t("Katılma hesabına yatırma", "Participation deposit"),
  "participation_withdrawal": t("Katılma hesabından çekme", "Participation withdrawal"),
  "participation_loss": t("Zarar payı", "Share of loss"),
  "payroll": t("Maaş ödemesi", "Payroll"),
  "payroll_refund": t("Maaş iadesi", "Payroll refund"),
  "profit_share": t("Kâr payı", "Profit share"),
  "financing": t("Finansman", "Financing"),
  "loan_repayment": t("Taksit ödemesi", "Installment payment"),
}.get(kind, t("Diğer işlem", "Other transaction")) }}
{%- endmacro %}

{# An action without its own label uses the label of its prefix, such as `access`. #}
{% macro audit_action(action) -%}
{% set names = {
  "access": t("Erişim işlemi", "Access"),
  "access.blocked": t("Erişim kapatıldı", "Access blocked"),
  "access.unblocked": t("Erişim açıldı", "Access unblocked"),
  "access.sessions_ended": t("Oturumlar kapatıldı", "Sessions ended"),
  "access.lock_cleared": t("Giriş kilidi kaldırıldı", "Sign-in lock cleared"),
  "access.phone_changed": t("Telefon değiştirildi", "Phone changed"),
  "account": t("Hesap işlemi", "Account"),
  "account.hold_placed": t("Bloke kondu", "Hold placed"),
  "account.hold_released": t("Bloke kaldırıldı", "Hold released"),
  "account.corrected": t("Düzeltme kaydı", "Correction posted"),
  "approval": t("Şirket içi onay", "Company approval"),
  "atm_deposit": t("ATM'den para yatırma", "ATM deposit"),
  "atm_withdraw": t("ATM'den para çekme", "ATM withdrawal"),
  "bulk_payment": t("Toplu ödeme", "Bulk payment"),
  "card": t("Kart işlemi", "Card"),
  "company": t("Şirket kaydı", "Company record"),
  "company_user": t("Şirket kullanıcısı", "Company user"),
  "confirmation": t("Telefonla imza", "Signed on the phone"),
  "contact_details": t("İletişim bilgileri", "Contact details"),
  "company_change": t("Şirket yetki değişikliği", "Change of rights"),
  "customer": t("Müşteri kaydı", "Customer record"),
  "device": t("Etkin telefon", "Active phone"),
  "easy_address": "Kolay Adres",
  "financing": t("Finansman başvurusu", "Financing application"),
  "fx_trade": t("Alım satım", "Trade"),
  "bill_payment": t("Kurum ödemesi", "Bill payment"),
  "bill_subscription": t("Kayıtlı fatura", "Saved bill"),
  "gold_order": t("Altın siparişi", "Gold order"),
  "loan": t("Finansman", "Financing"),
  "loan_repayment": t("Taksit ödemesi", "Installment payment"),
  "participation": t("Katılma hesabı", "Participation account"),
  "password": t("Şifre işlemi", "Password"),
  "qr_payment": t("Karekodla ödeme", "QR payment"),
  "scheduled_transfer": t("Transfer talimatı", "Scheduled transfer"),
  "saving_order": t("Düzenli birikim", "Saving order"),
  "security_period": t("Güvenlik süresi", "Security period"),
  "session": t("Giriş", "Sign-in"),
  "staff": t("Personel görüntüledi", "Viewed by staff") if action.endswith("viewed") else t("Personel işlemi", "Staff action"),
  "staff.approval_requested": t("Onay istendi", "Approval requested"),
  "staff.approval_approved": t("Talep onaylandı", "Request approved"),
  "staff.approval_rejected": t("Talep reddedildi", "Request rejected"),
  "staff.approval_withdrawn": t("Talep geri çekildi", "Request withdrawn"),
  "staff.case_answered": t("Destek talebi yanıtlandı", "Support case answered"),
  "transfer": "Transfer",
  "transfer_limit": t("Transfer limiti", "Transfer limit"),
  "waiting_payment": t("Bekleyen ödeme", "Waiting payment"),
  "waiting_payment.stopped": t("Bekleyen ödeme durduruldu", "Waiting payment stopped"),
} %}
{{- names.get(action) or names.get(action.split(".")[0], t("Diğer işlem", "Other activity")) }}
{%- endmacro %}
