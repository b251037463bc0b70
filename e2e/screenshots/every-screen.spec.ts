import { test } from '../support/fixtures';
import { writeScreenshots } from '../support/screenshots';
import { SCREEN_STATES } from '../support/screenStates';
import { visitScreens } from '../support/visitScreens';

for (const state of Object.keys(SCREEN_STATES)) {
  for (const role of ['seller', 'admin']) {
    test(`each of the ${role}'s screens shows the state "${state}"`, ({ phone }) =>
      visitScreens(phone, role, state, (name) => writeScreenshots(phone, `${state}/${name}`)));
  }
}
