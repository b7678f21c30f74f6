a {
  color: inherit;
  text-decoration: none;
}
h2 {
  font-size: 18px;
  line-height: 24px;
}
img {
  display: block;
}
.card {
  overflow: hidden;
}
.row {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.hint {
  font-size: 13px;
  line-height: 18px;
  text-align: center;
}
.multiline {
  white-space: pre-line;
}
.details span:not(:last-child)::after {
  content: ' ·';
}
.price {
  color: var(--price);
}
.price.large {
  font-size: 28px;
  line-height: 34px;
}
.pill {
  background: var(--primary-tint);
  border-radius: 20px;
  color: var(--primary);
  font-size: 13px;
  font-weight: 600;
  padding: 2px 10px;
}
.avatar {
  aspect-ratio: 1;
  background: var(--primary-tint);
  border-radius: 50%;
  color: var(--primary);
  display: grid;
  font-weight: 700;
  object-fit: cover;
  place-items: center;
  width: 44px;
}
.work-image {
  background: var(--surface-variant);
  margin: -20px -20px 4px;
  padding: 24px;
}
.work-image img {
  box-shadow: 0 6px 18px rgb(0 0 0 / 20%);
  margin: auto;
  max-height: 44vh;
  max-width: 100%;
}
.cover {
  background: var(--primary-tint);
  height: 150px;
  margin: -20px -20px -60px;
}
.cover img {
  height: 100%;
  object-fit: cover;
  width: 100%;
}
.profile .avatar {
  border: 4px solid var(--surface);
  font-size: 32px;
  margin-left: -4px;
  width: 96px;
}
.statistics {
  display: flex;
  text-align: center;
}
.statistics div {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  font-size: 13px;
}
.statistics div + div {
  border-left: 1px solid var(--outline);
}
.statistics dd {
  font-size: 18px;
  font-weight: 700;
}
.work-grid {
  display: grid;
  gap: 12px;
  grid-template-columns: 1fr 1fr;
}
.work-grid .card {
  align-content: start;
  gap: 0;
  padding: 0 0 10px;
}
.work-grid img {
  aspect-ratio: 1;
  background: var(--surface-variant);
  margin-bottom: 10px;
  object-fit: contain;
  width: 100%;
}
.work-grid strong {
  overflow: hidden;
  padding: 0 10px;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.card.not-found {
  justify-items: center;
  padding-top: 40px;
  text-align: center;
}
