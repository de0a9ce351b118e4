{% extends "share_layout.html" %}

{% block title %}No longer available{% endblock %}

{% block content %}
<main>
  <h1>No longer available</h1>
  <p>What was shared here has been removed, or the link is incomplete.</p>
</main>
{% endblock %}
