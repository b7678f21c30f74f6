{% from "account_pages/macros.html" import translate with context %}
<section class="card">
  <h2>{{ translate("What deletion does", "계정을 삭제하면") }}</h2>
  <ul>
    <li>{{ translate(
      "Your profile and works are hidden at once, open trades and offers are cancelled, and every device is signed out.",
      "프로필과 작품이 바로 숨겨지고, 진행 중인 거래와 입찰이 취소되며, 모든 기기에서 로그아웃됩니다."
    ) }}</li>
    <li>{{ translate(
      "After 7 days we erase your profile, email address, works, photos, messages, commissions and review comments.",
      "7일 뒤에 프로필, 이메일 주소, 작품, 사진, 메시지, 의뢰, 후기 글이 모두 지워집니다."
    ) }}</li>
    <li>{{ translate(
      "Trades keep only their amount, dates and stars, and show you as “Deleted member”.",
      "거래 기록에는 금액, 날짜, 별점만 남고 “탈퇴한 회원”으로 표시됩니다."
    ) }}</li>
  </ul>
</section>
