import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import IconCircle from './IconCircle';
import ListRow from './ListRow';

export interface Feature {
  icon: IconDefinition;
  label: string;
  description: string;
}

/** A list row that explains one feature of the product. */
export default function FeatureRow({icon, label, description}: Feature) {
  return (
    <ListRow
      leading={<IconCircle icon={icon} size={40} />}
      label={label}
      description={description}
    />
  );
}
