{% extends "share_layout.html" %}

{% block title %}{{ item.title }}{% endblock %}

{% block preview %}
<meta property="og:site_name" content="Tangent" />
<meta property="og:type" content="article" />
<meta property="og:url" content="{{ page_url }}" />
<meta property="og:title" content="{{ item.title }}" />
<meta property="og:description" content="{{ (quotation or item.teaser_text) | truncate(200) }}" />
<meta property="og:image" content="{{ item.cover_url or logo_url }}" />
<meta name="twitter:card" content="summary" />
{% endblock %}

{% block content %}
<main>
  {% if quotation %}
  <blockquote dir="auto">“{{ quotation }}”</blockquote>
  {% elif item.cover_url %}
  <img class="cover" src="{{ item.cover_url }}" alt="" />
  {% endif %}
  <p class="source">{{ type_label }}{% if item.creator %} · {{ item.creator }}{% endif %}</p>
  <h1 dir="auto">{{ item.title }}</h1>
  {% if not quotation %}
  <p dir="auto">{{ item.teaser_text }}</p>
  {% endif %}
</main>
<a class="button" href="{{ app_url }}">Open in Tangent</a>
{% endblock %}
