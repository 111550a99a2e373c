export interface City {
  /** `c_<GeoNames id>`, or `c_<tzId>` for UTC and for zones that have no GeoNames record. */
  id: string;
  name: string;
  /** Empty if the city has no region. */
  region: string;
  /** ISO 3166 alpha-2. Empty for UTC. */
  countryCode: string;
  tzId: string;
  /** For example "munich bavaria germany europe/berlin". */
  searchKey: string;
}
