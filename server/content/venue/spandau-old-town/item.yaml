category: neighbourhood
subcategory: old_town
district: spandau
lat: 52.5384
lng: 13.2053
address: Reformationsplatz, 13597 Berlin
tags: [free, outdoor]
images: [old-town-lane.svg]
sourceName: visitBerlin
sourceUrl: http://visitberlin.de/en/spot/altstadt-spandau-0
publishedAt: 2027-01-10
