import bag from '../../assets/illustrations/bag.png';
import club from '../../assets/illustrations/club.png';
import dunes from '../../assets/illustrations/dunes.png';
import dusk from '../../assets/illustrations/dusk.png';
import hut from '../../assets/illustrations/hut.png';
import photo from '../../assets/illustrations/photo.png';
import table from '../../assets/illustrations/table.png';

export const ILLUSTRATIONS = { bag, club, dunes, dusk, hut, photo, table };
