"""A web page that simulates external systems: the core service, the SMS network and the clock.

A panel is a module in `panels/` with `PANEL` and `router`, and `templates/panels/<module>.html`.
"""
