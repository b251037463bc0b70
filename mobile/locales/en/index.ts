import { auth } from './auth';
import { camera } from './camera';
import { catalog } from './catalog';
import { common } from './common';
import { customers } from './customers';
import { dashboard } from './dashboard';
import { eBilling } from './eBilling';
import { errors } from './errors';
import { expenses } from './expenses';
import { imports } from './imports';
import { navigation } from './navigation';
import { orders } from './orders';
import { payments } from './payments';
import { printing } from './printing';
import { privacy } from './privacy';
import { promotions } from './promotions';
import { reports } from './reports';
import { returns } from './returns';
import { reviews } from './reviews';
import { routeRuns } from './routeRuns';
import { routes } from './routes';
import { settings } from './settings';
import { settlements } from './settlements';
import { stock } from './stock';
import { suggestions } from './suggestions';
import { sync } from './sync';
import { team } from './team';
import { tracking } from './tracking';
import { trucks } from './trucks';
import { validation } from './validation';

export const en = {
  auth,
  camera,
  catalog,
  common,
  customers,
  dashboard,
  eBilling,
  errors,
  expenses,
  imports,
  navigation,
  orders,
  payments,
  printing,
  privacy,
  promotions,
  reports,
  returns,
  reviews,
  routeRuns,
  routes,
  settings,
  settlements,
  stock,
  suggestions,
  sync,
  team,
  tracking,
  trucks,
  validation,
};
