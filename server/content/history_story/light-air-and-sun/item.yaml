category: history
era: weimar
year: 1925
endYear: 1930
linkedPlaceIds: [horseshoe-estate]
images: [horseshoe-estate.svg, tenement-street.svg]
sourceName: Berlin.de
sourceUrl: https://www.berlin.de/mauer/en/wall-trail/city-route/from-schoeneweide-to-schoenefeld/hufeisensiedlung-horseshoe-estate-416361.en.php
sources:
  - name: German History in Documents and Images
    url: https://germanhistorydocs.ghi-dc.org/print_document.cfm?document_id=4191
publishedAt: 2027-01-10
