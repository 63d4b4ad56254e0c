{# The layout of the pages that belong to the Customers menu entry but have another path. #}
{% extends "layout.html" %}
{% set section_path = "/staff/customers" %}
