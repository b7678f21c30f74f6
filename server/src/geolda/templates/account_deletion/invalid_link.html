{% extends "account_pages/layout.html" %}
{% block title %}{{ translate("This link has expired", "만료된 링크입니다") }}{% endblock %}
{% block body %}
<p class="card">{{ translate(
  "A deletion link works for one hour, and only if it is complete. Nothing was deleted.",
  "삭제 링크는 1시간 동안만, 주소 전체를 열었을 때만 쓸 수 있습니다. 삭제된 것은 없습니다."
) }}</p>
<a class="button" href="/account-deletion">{{ translate("Get a new link", "새 링크 받기") }}</a>
{% endblock %}
