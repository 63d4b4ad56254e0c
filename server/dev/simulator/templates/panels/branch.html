<section>
  <h2>At the teller's desk</h2>
  <p class="hint">The teller takes or hands over the cash only after Kervan accepts.</p>
  <form method="post" action="{{ panel_path }}/cash">
    <label>Account
      <select name="iban">
        {% for account in accounts %}
        <option value="{{ account.iban }}">{{ account.name }} · {{ account.currency }} · {{ account.iban }}</option>
        {% endfor %}
      </select>
    </label>
    <label>Amount <input name="amount" value="1000.00" inputmode="decimal" required /></label>
    <button name="kind" value="deposit">Pay in</button>
    <button class="secondary" name="kind" value="withdrawal">Pay out</button>
  </form>
</section>
