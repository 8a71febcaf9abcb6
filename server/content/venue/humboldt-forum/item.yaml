category: historic_place
subcategory: palace
district: mitte
lat: 52.51703
lng: 13.40123
address: Schloßplatz, 10178 Berlin
openingHours: Mo,We-Su 10:30-18:30; Tu off
tags: [indoor, family]
images: [berlin-palace.svg]
sourceName: Humboldt Forum
sourceUrl: https://www.humboldtforum.org/
publishedAt: 2027-01-10
