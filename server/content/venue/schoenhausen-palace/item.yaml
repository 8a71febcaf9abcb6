category: historic_place
subcategory: palace
district: pankow
lat: 52.57835
lng: 13.40569
address: Tschaikowskistraße 1, 13156 Berlin
openingHours: Apr-Oct Tu-Su 10:00-17:30; Nov-Mar Sa,Su 10:00-16:00
tags: [indoor, outdoor]
images: [city-park.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q681355
publishedAt: 2027-01-10
