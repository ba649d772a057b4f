.fan {
  display: flex;
  margin-bottom: 40px;
}

.fan > * {
  border-radius: 8px;
  box-shadow: var(--mantine-shadow-xl);
}

.fan > :first-child {
  transform: translate(16%, 8%) rotate(-12deg) scale(0.88);
}

.fan > :nth-child(2) {
  z-index: 1;
}

.fan > :last-child {
  transform: translate(-16%, 8%) rotate(12deg) scale(0.88);
}
