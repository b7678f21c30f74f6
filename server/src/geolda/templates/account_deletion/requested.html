{% extends "account_pages/layout.html" %}
{% block title %}{{ translate("Your account is closed", "탈퇴 처리되었습니다") }}{% endblock %}
{% block body %}
<p class="card">{{ translate(
  "Nobody can see your profile or works any more. We erase your data 7 days after your request, and email you when it’s done.",
  "이제 누구도 프로필과 작품을 볼 수 없습니다. 요청일로부터 7일 뒤에 데이터를 지우고 메일로 알려 드립니다."
) }}</p>
{% endblock %}
