{% set bank_accounts = {
  "cash": t("Kasa", "Cash"),
  "corrections": t("Düzeltme hesabı", "Corrections"),
  "fees": t("Ücret gelirleri", "Fee income"),
  "payroll": t("Maaş ödemeleri ara hesabı", "Payrolls in transit"),
  "tax": t("Ödenecek vergiler", "Taxes payable"),
  "clearing": t("Bankalararası takas", "Interbank clearing"),
  "billers": t("Kurum tahsilatları", "Biller collections"),
  "card_settlement": t("Kart takası", "Card settlement"),
  "card_receivable": t("Kart alacakları", "Card receivable"),
  "card_rewards": t("Kart puanı giderleri", "Card rewards"),
  "fx_position": t("Döviz ve maden pozisyonu", "Currency and metal position"),
  "gold_stock": t("Külçe altın stoku", "Gold bar stock"),
  "participation_pool": t("Katılma havuzu", "Participation pool"),
  "financing_receivable": t("Finansman alacakları", "Financing receivable"),
  "financing_profit": t("Finansman kâr payı gelirleri", "Financing profit"),
  "settlement": t("Satıcı ödemeleri ara hesabı", "Seller payments in transit"),
} %}
{% set account_types = {
  "current": t("Cari hesaplar", "Current accounts"),
  "commercial": t("Ticari hesaplar", "Commercial accounts"),
  "participation": t("Katılma hesapları", "Participation accounts"),
  "metal": t("Kıymetli maden hesapları", "Precious metal accounts"),
  "credit_card": t("Kredi kartları", "Credit cards"),
} %}
{% set currencies = {
  "TRY": t("Türk lirası", "Turkish lira"),
  "USD": t("ABD doları", "US dollar"),
  "EUR": t("Avro", "Euro"),
  "XAU": t("Altın (gram)", "Gold (grams)"),
  "XAG": t("Gümüş (gram)", "Silver (grams)"),
} %}
