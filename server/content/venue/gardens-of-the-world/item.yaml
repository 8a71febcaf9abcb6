category: sports_outdoor
subcategory: park
district: marzahn-hellersdorf
lat: 52.53944
lng: 13.57667
address: Blumberger Damm 44, 12685 Berlin
tags: [outdoor, family]
images: [city-park.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q464302
publishedAt: 2027-01-10
