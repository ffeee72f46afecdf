.empty {
  padding: 20px;
  border: 1px dashed var(--muted);
  border-radius: 20px;
  color: var(--muted);
  text-align: center;
}

.surfaces {
  --accent: var(--primary);
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.surfaces.charging {
  --accent: var(--charging);
}

.surfaces.stale {
  --accent: var(--muted);
}

.surface {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 20px;
  color: var(--text);
  text-align: left;
  overflow-wrap: anywhere;
}

.surface strong {
  font-size: 24px;
}

.surface small {
  color: var(--muted);
  font-size: 12px;
}

.stale [data-text='age'] {
  color: var(--warning);
}

.lines {
  display: grid;
  justify-items: start;
  gap: 4px;
}

.trailing {
  justify-items: end;
  margin-left: auto;
}

.widget {
  flex: 1 1 220px;
  padding: 12px;
  background: var(--background);
}

.ring {
  display: grid;
  flex: none;
  place-items: center;
  width: 84px;
  height: 84px;
  border-radius: 50%;
  background:
    radial-gradient(var(--background) 32px, transparent 33px),
    conic-gradient(var(--accent) var(--level), var(--tint) 0);
  font-size: 20px;
}

.chip {
  padding: 4px 8px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--accent);
  font-size: 12px;
  font-weight: 600;
}

.watch {
  flex: 0 0 132px;
  padding: 12px;
  border: 4px solid #55618a;
  border-radius: 32px;
  background: #000000;
  color-scheme: dark;
  font-size: 13px;
}

.watch strong {
  color: var(--accent);
}

.voice {
  width: 100%;
  border-bottom-left-radius: 4px;
}

.activity {
  flex-wrap: wrap;
  width: 100%;
  padding: 16px;
  background: var(--header);
  color-scheme: dark;
}

.bar {
  width: 100%;
  height: 8px;
  border-radius: 4px;
  background: linear-gradient(to right, var(--accent) var(--level), #2e4897 0);
}
