import { accounts } from './accounts';
import { availability } from './availability';
import { catalog } from './catalog';
import { circles } from './circles';
import { community } from './community';
import { deep } from './deep';
import { feeds } from './feeds';
import { friends } from './friends';
import { imports } from './imports';
import { library } from './library';
import { lists } from './lists';
import { membership } from './membership';
import { rank } from './rank';
import { recs } from './recs';
import { shares } from './shares';
import { weekly } from './weekly';

export const features = {
  accounts,
  catalog,
  library,
  feeds,
  recs,
  imports,
  friends,
  rank,
  lists,
  availability,
  shares,
  community,
  circles,
  membership,
  deep,
  weekly,
};
