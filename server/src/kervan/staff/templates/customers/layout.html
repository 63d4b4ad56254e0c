{# The frame of the pages under Customers, whatever their address. #}
{% extends "layout.html" %}
{% set section_path = "/staff/customers" %}
