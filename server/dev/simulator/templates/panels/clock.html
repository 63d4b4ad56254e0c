<section>
  <h2>Bank time</h2>
  <p class="figure">{{ now | local_time }}</p>
  {% if is_eft_closed %}
  <span class="badge warning">EFT is closed until {{ eft_date.strftime("%a %d %b") }}</span>
  {% else %}
  <span class="badge positive">EFT is open</span>
  {% endif %}
</section>

<section>
  <h2>Move forward</h2>
  <p class="hint">
    The clock never goes back. The worker runs whatever falls due, and a step of five minutes or
    more ends every session.
  </p>
  <form class="actions" method="post" action="{{ panel_path }}/advance">
    {% for label, minutes in steps.items() %}
    <button class="secondary" name="minutes" value="{{ minutes }}">+ {{ label }}</button>
    {% endfor %}
  </form>
  <form method="post" action="{{ panel_path }}/advance">
    <label>Minutes <input name="minutes" type="number" min="1" max="{{ max_step_minutes }}" required /></label>
    <button>Move the clock</button>
  </form>
</section>
