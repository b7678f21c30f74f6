h2 {
  font-size: 16px;
  line-height: 22px;
}
ul,
form {
  display: grid;
  gap: 8px;
}
ul {
  padding-left: 20px;
}
form.card {
  gap: 8px;
}
form.card .button {
  margin-top: 8px;
}
footer {
  font-size: 13px;
  text-align: center;
}
footer a {
  color: var(--primary);
}
.status {
  background: var(--primary-tint);
  border-radius: 12px;
  padding: 14px 20px;
}
.error {
  color: var(--error);
}
