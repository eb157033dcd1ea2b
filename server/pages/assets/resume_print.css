/* Every text has a line limit, so that any resume fits on one sheet. */

@page {
  margin: 10mm;
}

html {
  font-size: 12.5px;
}

body {
  line-height: 1.35;
}

.screen-only,
.gallery figure:nth-child(n + 6) {
  display: none;
}

.print-only {
  display: block;
}

.column {
  max-width: none;
}

header {
  padding-block: 12px;
  border-radius: 12px;
  background-image: none;
}

.brand {
  margin-bottom: 0;
}

main.column {
  padding: 12px 4px 0;
}

h2 {
  margin-block: 12px 4px;
  color: var(--personal);
}

figure {
  padding: 4px 4px 0;
  border: 1px solid var(--rule);
  box-shadow: none;
}

.qr-code {
  margin-top: -28px;
  rotate: none;
}

.facts {
  margin-block: 0 8px;
  padding: 10px 16px 4px;
  border: 1px solid var(--rule);
  border-radius: 12px;
  box-shadow: none;
}

.self-reported {
  margin-top: 0;
}

.contact a {
  padding-block: 4px 0;
  text-decoration: none;
}

.gallery {
  grid-template-columns: repeat(5, minmax(0, 1fr));
  gap: 12px;
  padding: 4px 0;
}

.gallery img {
  aspect-ratio: 4 / 3;
  object-fit: cover;
}

.lists {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: 20px;
}

.rows li {
  margin: 0;
  padding: 4px 0;
  border-top: 1px solid var(--divider);
  border-radius: 0;
  background: none;
}

.facts > :is(h2, div),
.measurements .muted,
.contact a,
.rows h3,
figcaption {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

h1,
.bio,
.rows .muted {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.bio {
  white-space: normal;
  -webkit-line-clamp: 3;
}

.page-url {
  margin-top: 12px;
}
