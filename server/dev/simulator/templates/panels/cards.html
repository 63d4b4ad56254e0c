<section>
  <h2>New purchase</h2>
  <p class="hint">The card's state, toggles and funds decide the answer. Type one reference to send its messages twice or in any order. A hold expires when the clock passes its 30 days.</p>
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
    <label>Reference <input name="reference" placeholder="New" /></label>
    <button name="message" value="authorization">Ask for authorisation</button>
    <button name="message" value="pre-authorization" class="secondary">Pre-authorise</button>
    <button name="message" value="capture" class="secondary">Send capture</button>
    <button name="message" value="reversal" class="secondary">Send reversal</button>
    <button name="message" value="refund" class="secondary">Send early refund</button>
  </form>
</section>

<section>
  <h2>Latest purchases</h2>
  <table>
    <tr><th>Time</th><th>Merchant</th><th>Amount</th><th>State</th><th>Next message</th></tr>
    {% for purchase in purchases %}
    <tr>
      <td>{{ purchase.created_at | local_time }}</td>
      <td>{{ purchase.merchant_name }}</td>
      <td>{{ purchase.amount | money }}</td>
      <td>{{ purchase.kind }}</td>
      <td>
        {% if not purchase.is_captured and purchase.merchant_name in merchant_keys %}
        <form class="actions" method="post" action="{{ panel_path }}/purchase">
          <input type="hidden" name="reference" value="{{ purchase.core_reference }}" />
          <input type="hidden" name="card_token" value="{{ purchase.card_token }}" />
          <input type="hidden" name="merchant" value="{{ merchant_keys[purchase.merchant_name] }}" />
          <input name="amount" value="{{ purchase.amount }}" {% if purchase.bank_account %}type="hidden"{% else %}size="8" aria-label="Final amount" required{% endif %} />
          {% if not purchase.bank_account %}<button name="message" value="capture" class="secondary">Capture</button>{% endif %}
          <button name="message" value="reversal" class="secondary">Reverse</button>
        </form>
        {% endif %}
        {% if purchase.bank_account %}
        <form class="actions" method="post" action="{{ panel_path }}/refund">
          <input type="hidden" name="purchase_reference" value="{{ purchase.core_reference }}" />
          <input name="amount" value="{{ purchase.amount - purchase.refunded_amount }}" size="8" aria-label="Refund amount" required />
          <button class="secondary">Refund</button>
        </form>
        {% endif %}
      </td>
    </tr>
    {% else %}
    <tr><td colspan="5">No purchases yet.</td></tr>
    {% endfor %}
  </table>
</section>

<section>
  <h2>Cards in the post</h2>
  <p class="hint">The holder activates a card with its last six digits.</p>
  <table>
    <tr><th>Holder</th><th>Kind</th><th>Address</th><th>Last six digits</th></tr>
    {% for card in shipped_cards %}
    <tr><td>{{ card.holderName }}</td><td>{{ card.kind }}</td><td>{{ card.deliveryAddress }}</td><td>{{ card.lastSixDigits }}</td></tr>
    {% else %}
    <tr><td colspan="4">No card has been sent yet.</td></tr>
    {% endfor %}
  </table>
</section>
