export const staff = ['staff', 'manager'];
export const road = ['driver', ...staff];
export const customerAndStaff = ['customer', ...staff];
export const onTheOrder = ['customer', ...road];

export const managers = ['manager', 'otherManager'];
export const allStaff = [...staff, 'otherStaff', 'otherManager'];
/** `colleague` is a driver of our workshop who has none of the legs. */
export const teams = [...allStaff, 'driver', 'colleague', 'otherDriver'];
/** `invitee` has been invited to our workshop, and has not answered. */
export const customers = ['customer', 'otherCustomer', 'invitee'];
export const signedIn = [...customers, ...teams];
export const anyone = [...signedIn, 'stranger'];

/**
 * Exactly these people may call the route. `request(world, caller)` gives valid input, which names
 * our workshop's and our customer's things whoever the caller is.
 */
export const allow = (route, who, request = () => ({}), options = {}) => ({
  route,
  who,
  request,
  ...options,
});

export const on = ({ id }, body) => ({ params: { id }, body });
