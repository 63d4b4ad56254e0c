<section>
  <h2>Change a SIM</h2>
  <p class="hint">
    The number then gets no one-time code until its owner has confirmed it in a video call.
    {% if phones %}Changed so far: {{ phones | join(", ") }}.{% endif %}
  </p>
  <form method="post" action="{{ panel_path }}/sim-change">
    <label>Mobile number <input name="phone" type="tel" required /></label>
    <button>Change the SIM</button>
  </form>
</section>
