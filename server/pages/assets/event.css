.badge {
  width: fit-content;
  margin-bottom: 12px;
  padding: 4px 12px;
  border-radius: 24px;
  color: var(--deep-green);
  background: #fff;
  font-size: 0.75rem;
  font-weight: 500;
  letter-spacing: 0.03em;
  text-transform: uppercase;
}

.badge[data-status='cancelled'] {
  color: var(--red);
}

.start-time {
  margin-top: 8px;
  font-size: 1.125rem;
  font-weight: 500;
}

.stats {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-evenly;
  gap: 12px;
  margin-bottom: 20px;
  padding: 12px;
  border-radius: 8px;
  background: var(--card);
  text-align: center;
}

dt {
  color: var(--muted);
  font-size: 0.875rem;
}

dd {
  font-weight: 500;
}

.details {
  margin-top: 8px;
}

.details div {
  padding-block: 12px;
  border-bottom: 1px solid var(--divider);
}

.actions {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(13rem, 100%), 1fr));
  gap: 12px;
  margin-block: 24px 12px;
}

.stores {
  display: flex;
  gap: 24px;
}

.stores a {
  padding-block: 10px;
}
