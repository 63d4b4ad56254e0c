<section>
  <h2>Today's list</h2>
  <p class="hint">What the core service booked. Change or delete a row, and the console's Reconciliation page reports it.</p>
  <table>
    <tr><th>Reference</th><th>Channel</th><th>Currency</th><th>Amount</th></tr>
    {% for entry in entries %}
    <tr>
      <td>{{ entry.reference }}</td>
      <td>{{ entry.channel }}</td>
      <td>{{ entry.currency }}</td>
      <td>
        <form class="actions" method="post" action="{{ panel_path }}/change">
          <input type="hidden" name="key" value="{{ entry.key }}" />
          <input name="amount" value="{{ entry.amount }}" size="10" aria-label="Amount" required />
          <button class="secondary">Change</button>
          <button class="secondary" formaction="{{ panel_path }}/delete">Delete</button>
        </form>
      </td>
    </tr>
    {% else %}
    <tr><td colspan="4">No movements today.</td></tr>
    {% endfor %}
  </table>
</section>

<section>
  <h2>A movement without a callback</h2>
  <p class="hint">Kervan is not told. A positive amount goes to the customer.</p>
  <form method="post" action="{{ panel_path }}/add">
    <label>Channel
      <select name="channel">
        {% for channel in channels %}<option>{{ channel }}</option>{% endfor %}
      </select>
    </label>
    <label>Amount <input name="amount" value="-250.00" required /></label>
    <button>Add to the list</button>
  </form>
</section>
