{% macro subscriber_fields(subscriber) %}
<input type="hidden" name="biller_id" value="{{ subscriber.billerId }}" />
<input type="hidden" name="subscriber_number" value="{{ subscriber.subscriberNumber }}" />
{% endmacro %}

<section>
  <h2>Issue a bill</h2>
  <p class="hint">
    Any number in a biller's format is a subscriber. One that ends in 0000 is unknown, a payment for
    1111 is refused, and one for 9999 fails until it is parked.
  </p>
  <form method="post" action="{{ panel_path }}/bills">
    <label>Biller
      <select name="biller_id">
        {% for biller in billers %}<option value="{{ biller.id }}">{{ biller.name }}</option>{% endfor %}
      </select>
    </label>
    <label>Subscriber number <input name="subscriber_number" value="4002183765" pattern="[0-9]+" required /></label>
    <label>Amount <input name="amount" value="640.00" inputmode="decimal" required /></label>
    <label>Due date <input name="due_date" type="date" value="{{ due_date }}" required /></label>
    <button>Issue bill</button>
  </form>
</section>

<section>
  <h2>Subscribers</h2>
  <table>
    <tr><th>Biller</th><th>Number</th><th>Open bills</th><th>Lookups</th></tr>
    {% for subscriber in subscribers %}
    <tr>
      <td>{{ biller_names[subscriber.billerId] }}</td>
      <td>{{ subscriber.subscriberNumber }}</td>
      <td>
        {% for bill in subscriber.bills %}
        <form class="actions" method="post" action="{{ panel_path }}/settlements">
          {{ subscriber_fields(subscriber) }}
          <span>{{ bill.amount | money }}, due {{ bill.due_date }}</span>
          <button class="secondary" name="bill_number" value="{{ bill.bill_number }}">Pay elsewhere</button>
        </form>
        {% else %}None{% endfor %}
      </td>
      <td>
        <form class="actions" method="post" action="{{ panel_path }}/outages">
          {{ subscriber_fields(subscriber) }}
          <button class="secondary" name="is_down" value="{{ not subscriber.isDown }}">{{ "End outage" if subscriber.isDown else "Start outage" }}</button>
        </form>
      </td>
    </tr>
    {% else %}
    <tr><td colspan="4">No subscribers yet.</td></tr>
    {% endfor %}
  </table>
</section>

<section>
  <h2>Payments received</h2>
  <table>
    <tr><th>Reference</th><th>Biller</th><th>Amount</th><th>Result</th></tr>
    {% for payment in payments %}
    <tr>
      <td>{{ payment.reference }}</td>
      <td>{{ biller_names[payment.billerId] }}</td>
      <td>{{ payment.amount }} TRY</td>
      <td><span class="badge {{ 'info' if payment.reason else 'positive' }}">{{ payment.reason or payment.status }}</span></td>
    </tr>
    {% else %}
    <tr><td colspan="4">No payments yet.</td></tr>
    {% endfor %}
  </table>
</section>
