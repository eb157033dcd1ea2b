[data-color='blue'] {
  --personal: #204b9b;
}

[data-color='maroon'] {
  --personal: #8c2f39;
}

[data-color='orange'] {
  --personal: #b4490f;
}

[data-color='teal'] {
  --personal: #17696b;
}

[data-color='purple'] {
  --personal: #6a3f9e;
}

header {
  padding-bottom: 56px;
  color: #fff;
  background: var(--personal)
    repeating-linear-gradient(
      90deg,
      transparent 0 25px,
      rgb(255 255 255 / 12%) 25px 26px
    );
}

.print-only {
  display: none;
}

.identity {
  display: flex;
  align-items: center;
  gap: 16px;
}

.photo {
  width: 88px;
  height: 88px;
  border: 3px solid #fff;
  border-radius: 50%;
}

figure {
  padding: 8px 8px 4px;
  color: var(--ink);
  background: #fff;
  box-shadow: var(--shadow);
  font:
    1.125rem/1.6 'Patrick Hand',
    cursive;
  text-align: center;
}

.qr-code {
  flex: none;
  margin: -40px 0 0 auto;
  font-size: 1rem;
  rotate: 3deg;
}

.qr-code img {
  display: block;
  width: 104px;
  image-rendering: pixelated;
}

.facts {
  position: relative;
  margin-block: -56px 24px;
  padding: 16px 16px 8px;
  border-radius: 16px;
  background: #fff;
  box-shadow: var(--shadow);
}

.facts h2 {
  margin: 0;
}

.measurements {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(5rem, 1fr));
  gap: 16px 8px;
  margin-top: 12px;
  padding: 12px 0 0;
  border-top: 1px solid var(--divider);
  font-size: 0.875rem;
  line-height: 1.3;
  text-align: center;
  list-style: none;
}

.measurements li {
  margin: 0;
}

.measurements strong {
  font-size: 1.75rem;
}

.measurements .muted {
  font-size: 0.75rem;
}

.self-reported {
  margin-top: 4px;
  color: var(--muted);
  font-family: 'Patrick Hand', cursive;
  text-align: right;
}

.contact {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
}

.contact a {
  padding-block: 10px;
}

.gallery {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(16rem, 100%), 1fr));
  gap: 24px;
  padding: 8px 4px;
}

.gallery figure {
  rotate: -1.5deg;
}

.gallery figure:nth-child(even) {
  rotate: 1.5deg;
}

.gallery :is(video, img) {
  width: 100%;
  aspect-ratio: 6 / 5;
  background: var(--ink);
  vertical-align: top;
}

.rows {
  padding: 0;
  list-style: none;
}

.rows li {
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--card);
  font-size: 0.875rem;
}

.rows h3 {
  font-size: 1rem;
  font-weight: 500;
}

@media screen and (max-width: 40rem) {
  .qr-code {
    display: none;
  }
}
