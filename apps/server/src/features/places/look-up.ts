import { getNearestAddress, suggestAddresses } from '@bike-repair/core/contract/places';
import { refuse } from '@bike-repair/core/problem';
import { route } from '#platform/http/route.ts';
import { liesNear } from './distance.ts';
import { lineOf, orNothing } from './geocode.ts';
import { placeProblems } from './messages.ts';
import { pinOf } from './place-address.ts';
import { findPostcode, nearestPostcode } from './postcodes.ts';

const mostSuggestions = 5;

export const lookUpRoutes = [
  route(suggestAddresses, async (context) => {
    const { text, country } = context.query;
    const search = { text, country, near: pinOf(context.query) };
    const found = (await orNothing(context, context.geocoder.search(search))).map((place) => {
      const { postalCode, city, lat, lng } = place;
      return { line: lineOf(place), postalCode, city, country, lat, lng };
    });
    // Each shop in a house is a result of its own.
    const distinct = new Map(found.map((each) => [`${each.line} ${each.postalCode}`, each]));
    return { items: [...distinct.values()].slice(0, mostSuggestions) };
  }),

  route(getNearestAddress, async (context) => {
    const [place] = await orNothing(context, context.geocoder.around(context.query));
    const known = place && (await findPostcode(context, place.country, place.postalCode));
    if (known) {
      return {
        line: lineOf(place),
        postalCode: known.code,
        city: known.place,
        country: place.country,
      };
    }
    const nearest = await nearestPostcode(context, context.query);
    if (!(await liesNear(context, nearest, context.query))) refuse(placeProblems.nothingNear);
    return { line: null, postalCode: nearest.code, city: nearest.place, country: nearest.country };
  }),
];
