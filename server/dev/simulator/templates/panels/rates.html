<section>
  <h2>Current rates</h2>
  <table>
    <tr><th>Pair</th><th>Buy</th><th>Sell</th><th>At</th></tr>
    {% for rate in rates %}
    <tr><td>{{ rate.pair }}</td><td>{{ rate.buy }}</td><td>{{ rate.sell }}</td><td>{{ rate.quoted_at | local_time }}</td></tr>
    {% endfor %}
  </table>
</section>

<section>
  <h2>Move the market</h2>
  <p class="hint">Prices stay where they are moved to, and rate alerts that they reach are sent.</p>
  <form class="actions" method="post" action="{{ panel_path }}/move">
    {% for percent in (-5, -1, 1, 5) %}
    <button class="secondary" name="percent" value="{{ percent }}">{{ "%+d" | format(percent) }}%</button>
    {% endfor %}
  </form>
  <form class="actions" method="post" action="{{ panel_path }}/feed">
    <button class="secondary" name="is_down" value="true">Take the feed down</button>
    <button name="is_down" value="false">Resume the random walk</button>
  </form>
</section>
