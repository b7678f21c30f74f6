{% extends "account_pages/layout.html" %}
{% block title %}{{ translate("Your consent is withdrawn", "보호자 동의가 철회되었습니다") }}{% endblock %}
{% block body %}
<p class="status"><strong>{{ display_name }}</strong><br />{{ translate(
  "This child can only look at artworks on Geolda.",
  "이 어린이는 걸다에서 작품을 둘러보기만 할 수 있습니다."
) }}</p>
<section class="card">
  <h2>{{ translate("If you give consent again", "다시 동의하면") }}</h2>
  <ul>
    <li>{{ translate(
      "The child can sell, buy, bid and exchange messages with other members, including adults.",
      "어린이는 작품을 사고팔고, 경매에 참여하고, 성인을 포함한 다른 회원과 메시지를 주고받을 수 있습니다."
    ) }}</li>
    <li>{{ translate(
      "Cancelled trades stay cancelled. The child can list their works again.",
      "취소된 거래는 되살아나지 않습니다. 작품은 어린이가 다시 등록할 수 있습니다."
    ) }}</li>
  </ul>
</section>
{{ render_token_form("/guardian-consent/restore", translate("Give consent again", "다시 동의"), is_destructive=false) }}
{% endblock %}
