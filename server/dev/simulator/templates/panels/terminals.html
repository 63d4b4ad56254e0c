<section>
  <h2>Codes</h2>
  <p class="hint">Scan one with a phone. The scanner of the browser preview offers the same codes.</p>
  <div style="display: grid; grid-template-columns: repeat(auto-fill, 180px); gap: 24px 40px">
    {% for label, image in code_images.items() %}
    <figure style="margin: 0">
      <img src="{{ image }}" width="180" height="180" alt="QR code: {{ label }}" />
      <figcaption>{{ label }}{% if label == "Shop till" %} · {{ sale_amount | money }}{% endif %}</figcaption>
    </figure>
    {% endfor %}
  </div>
  <form method="post" action="{{ panel_path }}/sale">
    <label>Till amount <input name="amount" value="{{ sale_amount }}" inputmode="decimal" required /></label>
    <button class="secondary">Start a new sale</button>
  </form>
</section>

<section>
  <h2>Orders</h2>
  <p class="hint">What customers confirmed in the app. <a href="?panel=terminals">Reload</a> to see new ones.</p>
  <table>
    <tr><th>Reference</th><th>Kind</th><th>Amount</th><th>Terminal</th></tr>
    {% for order in orders %}
    <tr>
      <td>{{ order.reference }}</td>
      <td>{{ {"merchant": "Sale", "atm_withdraw": "Withdrawal", "atm_deposit": "Deposit"}[order.kind] }}</td>
      <td>{{ order.amount | money }}</td>
      <td>
        {% if order.kind == "merchant" %}
        <span class="badge positive">paid</span>
        {% elif order.reference in outcomes %}
        <span class="badge info">{{ outcomes[order.reference] }}</span>
        {% else %}
        <form class="actions" method="post" action="{{ panel_path }}/complete">
          <input type="hidden" name="reference" value="{{ order.reference }}" />
          <input name="amount" value="{{ order.amount }}" size="8" aria-label="Counted amount" required />
          <button>{{ "Count cash" if order.kind == "atm_deposit" else "Dispense cash" }}</button>
          <button class="secondary" formaction="{{ panel_path }}/cancel">Cancel</button>
        </form>
        {% endif %}
      </td>
    </tr>
    {% else %}
    <tr><td colspan="4">No orders yet.</td></tr>
    {% endfor %}
  </table>
</section>
