<section>
  <h2>Send a payment to Kervan</h2>
  <p class="hint">It arrives by the signed callback. A closed or unknown account is refused.</p>
  <form method="post" action="{{ panel_path }}/incoming">
    <label>
      Recipient IBAN
      <input name="toIban" list="accounts" value="{{ accounts[0].iban if accounts }}" required />
    </label>
    <datalist id="accounts">
      {% for account in accounts %}
      <option value="{{ account.iban }}">{{ account.name }} ({{ account.status }})</option>
      {% endfor %}
    </datalist>
    <label>Sender <input name="fromName" value="Hakan Çelik" maxlength="100" required /></label>
    <label>Amount in TRY <input name="amount" type="number" min="0.01" step="0.01" value="1500.00" required /></label>
    <label>
      Type
      <select name="type"><option value="fast">FAST</option><option value="eft">EFT</option></select>
    </label>
    <label>Description <input name="description" maxlength="200" /></label>
    <button>Send the payment</button>
  </form>
</section>

<section>
  <h2>Return an outgoing payment</h2>
  <p class="hint">A payment to {{ rejected_iban }} is rejected as soon as it is submitted.</p>
  {% if payments %}
  <table>
    <tr><th>Sent</th><th>From and to</th><th>Amount</th><th></th></tr>
    {% for payment in payments %}
    <tr>
      <td>{{ payment.sent_at | local_time }}<p class="hint">{{ payment.type | upper }} · {{ payment.reference }}</p></td>
      <td>{{ payment.to_name }}<p class="hint">from {{ payment.from_name }}</p></td>
      <td>{{ payment.amount | money }}</td>
      <td>
        {% if payment.status == "failed" %}
        <span class="badge negative">Returned</span>
        {% else %}
        <form method="post" action="{{ panel_path }}/return">
          <select name="reason" aria-label="Reason">
            <option value="account_closed">Account closed</option>
            <option value="account_not_found">No such account</option>
            <option value="name_mismatch">Name does not match</option>
          </select>
          <button class="secondary" name="reference" value="{{ payment.reference }}">Return</button>
        </form>
        {% endif %}
      </td>
    </tr>
    {% endfor %}
  </table>
  {% else %}
  <p>Nothing has gone to another bank yet. Send a FAST or EFT from the app.</p>
  {% endif %}
</section>

<section>
  <h2>Kolay Adres directory</h2>
  <form method="post" action="{{ panel_path }}/easy-address">
    <label>Mobile number, e-mail address or national ID <input name="address" required /></label>
    <label>Holder <input name="holderName" maxlength="100" required /></label>
    <button>Register at another bank</button>
  </form>
  {% if easy_addresses %}
  <table>
    <tr><th>Address</th><th>Holder</th><th>IBAN</th></tr>
    {% for entry in easy_addresses %}
    <tr><td>{{ entry.address }}</td><td>{{ entry.holderName }}</td><td>{{ entry.iban }}</td></tr>
    {% endfor %}
  </table>
  {% endif %}
</section>
