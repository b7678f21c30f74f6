{% extends "account_pages/layout.html" %}
{% block title %}{{ translate("Check your email", "메일함을 확인해 주세요") }}{% endblock %}
{% block body %}
<section class="card">
  <h2>{{ email }}</h2>
  <p>{{ translate(
    "If this address has a Geolda account, a link is on its way. Open it within an hour to confirm the deletion.",
    "이 주소로 가입한 걸다 계정이 있다면 곧 링크가 도착합니다. 1시간 안에 링크를 열어 삭제를 확인해 주세요."
  ) }}</p>
  <p class="secondary">{{ translate("Nothing there? Look in your spam folder.", "메일이 보이지 않으면 스팸함도 확인해 주세요.") }}</p>
  <a href="/account-deletion">{{ translate("Use another email", "다른 이메일 입력") }}</a>
</section>
{% endblock %}
