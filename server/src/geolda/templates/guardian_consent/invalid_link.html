{% extends "account_pages/layout.html" %}
{% block title %}{{ translate("This link doesn’t work", "사용할 수 없는 링크입니다") }}{% endblock %}
{% block body %}
<p class="card">{{ translate(
  "Check that you opened the whole link from our email. It also stops working once the account is deleted, or the child is old enough not to need consent.",
  "메일에 있는 링크 전체를 열었는지 확인해 주세요. 계정이 삭제되었거나 어린이가 동의가 필요 없는 나이가 되어도 링크를 쓸 수 없습니다."
) }}</p>
{% endblock %}
