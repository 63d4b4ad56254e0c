<section>
  <h2>New purchase</h2>
  <p class="hint">The card's freeze, toggles and funds decide the answer.</p>
  <form method="post" action="{{ panel_path }}/purchase">
    <label>Card
      <select name="card_token">
        {% for card in cards %}
        <option value="{{ card.card_token }}">{{ card.holder_name }} · {{ card.kind }} {{ card.last_four_digits }}</option>
        {% endfor %}
      </select>
    </label>
    <label>Merchant
      <select name="merchant">
        {% for key, merchant in merchants.items() %}
        <option value="{{ key }}">{{ merchant.name }} · {{ merchant.channel }} · {{ merchant.country_code }}</option>
        {% endfor %}
      </select>
    </label>
    <label>Amount <input name="amount" value="250.00" inputmode="decimal" required /></label>
    <label>Installments <input name="installment_count" type="number" value="1" min="1" max="12" required /></label>
    <button>Ask for authorisation</button>
  </form>
</section>

<section>
  <h2>Latest purchases</h2>
  <table>
    <tr><th>Time</th><th>Merchant</th><th>Amount</th><th>Refund</th></tr>
    {% for purchase in purchases %}
    <tr>
      <td>{{ purchase.created_at | local_time }}</td>
      <td>{{ purchase.merchant_name }}</td>
      <td>{{ purchase.amount | money }}</td>
      <td>
        <form class="actions" method="post" action="{{ panel_path }}/refund">
          <input type="hidden" name="purchase_reference" value="{{ purchase.core_reference }}" />
          <input name="amount" value="{{ purchase.amount - purchase.refunded_amount }}" size="8" aria-label="Refund amount" required />
          <button class="secondary">Refund</button>
        </form>
      </td>
    </tr>
    {% else %}
    <tr><td colspan="4">No purchases yet.</td></tr>
    {% endfor %}
  </table>
</section>
