import { faDroplet } from '@fortawesome/free-solid-svg-icons/faDroplet';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faRoad } from '@fortawesome/free-solid-svg-icons/faRoad';
import { faSatellite } from '@fortawesome/free-solid-svg-icons/faSatellite';
import { faSignsPost } from '@fortawesome/free-solid-svg-icons/faSignsPost';
import { faWarehouse } from '@fortawesome/free-solid-svg-icons/faWarehouse';

export const LAYER_ICONS = {
  brigades: faWarehouse,
  hydrants: faDroplet,
  orthophoto: faSatellite,
  houseNumbers: faHouse,
  roadNumbers: faRoad,
  kmPosts: faSignsPost,
};

/** The most used first, because a phone shows three chips without scrolling. */
export const LAYER_ORDER = [
  'hydrants',
  'orthophoto',
  'houseNumbers',
  'kmPosts',
  'roadNumbers',
] as const;
