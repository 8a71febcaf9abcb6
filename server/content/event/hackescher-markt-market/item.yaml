category: market
district: mitte
lat: 52.52316
lng: 13.40278
address: Hackescher Markt, 10178 Berlin
openingHours: Th,Sa 09:00-18:00; PH off
tags: [free, outdoor]
images: [tram-street.svg]
linkedPlaceIds: [spandauer-vorstadt]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q648165
publishedAt: 2027-01-10
