import { Fragment } from 'react';

import { getFactLabel, isDisplayedFact } from '../domain/describeFacts.js';
import classes from './FactList.module.css';

/** Lists the displayed ones of `fields`, each with its label and `renderValue(field)`. */
export function FactList({ fields, renderValue }) {
  return (
    <dl className={classes.list}>
      {fields.filter(isDisplayedFact).map((field) => (
        <Fragment key={field}>
          <dt>{getFactLabel(field)}</dt>
          <dd>{renderValue(field)}</dd>
        </Fragment>
      ))}
    </dl>
  );
}
