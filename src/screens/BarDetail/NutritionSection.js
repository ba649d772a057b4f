import { Card } from '../../components/Card.js';
import { Section } from '../../components/Section.js';
import { StatRow } from '../../components/StatRow.js';
import { formatNumber } from '../../domain/formatText.js';

const NUTRIENTS = [
  { key: 'energyKcal', label: 'kcal', format: (value) => formatNumber(Math.round(value)) },
  { key: 'fat', label: 'Fat', format: formatGrams },
  { key: 'sugars', label: 'Sugars', format: formatGrams },
  { key: 'protein', label: 'Protein', format: formatGrams },
];

function formatGrams(value) {
  return `${formatNumber(value)} g`;
}

export function NutritionSection({ nutrition }) {
  const stats = NUTRIENTS.filter(({ key }) => Number.isFinite(nutrition?.[key])).map(
    ({ key, label, format }) => ({ label, value: format(nutrition[key]) }),
  );
  if (stats.length === 0) return null;
  return (
    <Section title="Nutrition" subtitle="Per 100 g">
      <Card>
        <StatRow stats={stats} />
      </Card>
    </Section>
  );
}
