{% extends "account_pages/layout.html" %}
{% block title %}{{
  translate("Your consent is in effect", "보호자 동의가 적용 중입니다") if has_consent
  else translate("Another guardian withdrew consent", "다른 보호자가 동의를 철회했습니다")
}}{% endblock %}
{% block body %}
<p class="status"><strong>{{ display_name }}</strong><br />{{ translate(
  "This child can sell and buy artworks, bid in auctions and exchange messages on Geolda.",
  "이 어린이는 걸다에서 작품을 사고팔고, 경매에 참여하고, 메시지를 주고받을 수 있습니다."
) if has_consent else translate(
  "Consent was withdrawn from another address that the child gave us, so the child can only look at artworks until it is given again there. If that address was a mistake, write to us.",
  "어린이가 알려 준 다른 주소에서 동의를 철회해, 그 주소에서 다시 동의할 때까지 작품을 둘러보기만 할 수 있습니다. 잘못 입력한 주소라면 문의해 주세요."
) }}</p>
<section class="card">
  <h2>{{ translate("If you withdraw your consent", "동의를 철회하면") }}</h2>
  <ul>
    <li>{{ translate("The child can only look at artworks.", "어린이는 작품을 둘러보기만 할 수 있습니다.") }}</li>
    <li>{{ translate(
      "Their works are taken off sale, and open trades, offers and commissions are cancelled.",
      "판매 중인 작품이 내려가고, 진행 중인 거래와 입찰, 의뢰가 취소됩니다."
    ) }}</li>
    <li>{{ translate("Only you can give consent again, on this page.", "보호자님만 이 페이지에서 다시 동의할 수 있습니다.") }}</li>
  </ul>
</section>
{{ render_token_form("/guardian-consent/withdraw", translate("Withdraw consent", "동의 철회"), is_destructive=true) }}
{% endblock %}
