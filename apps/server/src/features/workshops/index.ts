export { findWorkshop, offersPickup, type WorkshopRow } from './workshop.ts';
