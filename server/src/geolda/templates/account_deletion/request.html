{% extends "account_pages/layout.html" %}
{% block title %}{{ translate("Delete your account", "계정 삭제") }}{% endblock %}
{% block body %}
<p class="secondary">{{ translate(
  "Enter the email address that you sign in with. We’ll send you a link, and nothing is deleted until you confirm there.",
  "로그인할 때 쓰는 이메일 주소를 입력하면 링크를 보내 드립니다. 링크에서 확인하기 전에는 아무것도 삭제되지 않습니다."
) }}</p>
<form class="card" method="post" action="/account-deletion">
  <label for="email">{{ translate("Email", "이메일") }}</label>
  <input id="email" name="email" type="email" autocomplete="email" value="{{ email }}" required />
  {% if error_code == "validationFailed" %}
  <p class="error" role="alert">{{ translate("Enter an address like name@example.com.", "name@example.com 형식으로 입력해 주세요.") }}</p>
  {% elif error_code == "rateLimited" %}
  <p class="error" role="alert">{{ translate("Too many requests. Try again in an hour.", "요청이 너무 많습니다. 1시간 뒤에 다시 시도해 주세요.") }}</p>
  {% endif %}
  <button class="button">{{ translate("Email me the link", "링크 받기") }}</button>
</form>
{% include "account_deletion/consequences.html" %}
{% endblock %}
